# Builds modules/tdlib from its Android CMake file, with Linux versions of the
# three targets that an Android build would give it.
cmake_minimum_required(VERSION 3.13)
project(jsi_host CXX)

set(ROOT "${CMAKE_CURRENT_LIST_DIR}/../../..")
set(COMMON "${ROOT}/node_modules/react-native/ReactCommon")
set(CORE "${COMMON}/react/nativemodule/core")
include("${COMMON}/cmake-utils/react-native-flags.cmake")
set(CMAKE_CXX_STANDARD 20)

find_package(PkgConfig REQUIRED)
pkg_check_modules(JSC REQUIRED IMPORTED_TARGET javascriptcoregtk-4.1)

add_library(jsi STATIC "${COMMON}/jsi/jsi/jsi.cpp" "${COMMON}/jsc/JSCRuntime.cpp")
target_include_directories(jsi SYSTEM PUBLIC "${COMMON}" "${COMMON}/jsi")
target_link_libraries(jsi PkgConfig::JSC)

add_library(reactnative STATIC
  "${COMMON}/react/bridging/LongLivedObject.cpp"
  "${CORE}/ReactCommon/TurboModule.cpp"
  "${CORE}/ReactCommon/TurboModuleUtils.cpp")
target_include_directories(reactnative SYSTEM PUBLIC
  . "${CORE}" "${COMMON}/callinvoker" "${COMMON}/react/bridging"
  "${COMMON}/react/debug" "${COMMON}/react/timing")
target_link_libraries(reactnative jsi pthread)

add_library(react_codegen_TdlibSpec INTERFACE)
target_include_directories(react_codegen_TdlibSpec INTERFACE
  "${CMAKE_BINARY_DIR}/android/app/build/generated/source/codegen/jni/react/renderer/components/TdlibSpec")

add_subdirectory("${ROOT}/modules/tdlib/android" tdlib)

add_executable(jsi_host main.cpp)
target_link_libraries(jsi_host linnet_tdlib)
