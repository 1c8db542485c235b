// React Native's headers name this type. A module of strings and numbers never uses it.
#pragma once

namespace folly {
struct dynamic {};
} // namespace folly
