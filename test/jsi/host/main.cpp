// Runs a script in JavaScriptCore, with the Tdlib module and three globals:
// print(line), reload(), and the script's own onLine(line) for standard input.
#include <TdClients.h>
#include <TdlibModule.h>
#include <jsc/JSCRuntime.h>

#include <condition_variable>
#include <iostream>
#include <queue>
#include <thread>

using namespace facebook;
using namespace facebook::react;

namespace {

// The JavaScript thread's work. It outlives each runtime, and an empty task ends it.
class Tasks : public CallInvoker {
 public:
  void invokeAsync(CallFunc &&task) noexcept override {
    std::lock_guard lock(mutex_);
    tasks_.push(std::move(task));
    added_.notify_one();
  }

  void invokeSync(CallFunc &&) override {
    std::abort();
  }

  CallFunc take() {
    std::unique_lock lock(mutex_);
    added_.wait(lock, [this] { return !tasks_.empty(); });
    auto task = std::move(tasks_.front());
    tasks_.pop();
    return task;
  }

 private:
  std::mutex mutex_;
  std::condition_variable added_;
  std::queue<CallFunc> tasks_;
};

void define(jsi::Runtime &runtime, const char *name, std::function<void(const jsi::Value *)> body) {
  auto id = jsi::PropNameID::forAscii(runtime, name);
  auto call = [body](jsi::Runtime &, const jsi::Value &, const jsi::Value *args, size_t) {
    body(args);
    return jsi::Value::undefined();
  };
  runtime.global().setProperty(runtime, id, jsi::Function::createFromHostFunction(runtime, id, 0, call));
}

void readInput(std::shared_ptr<Tasks> tasks) {
  for (std::string line; std::getline(std::cin, line);) {
    tasks->invokeAsync([line](jsi::Runtime &runtime) {
      runtime.global().getPropertyAsFunction(runtime, "onLine").call(runtime, line);
    });
  }
  tasks->invokeAsync(CallFunc());
}

// Returns whether the script asked for a reload.
bool run(const char *script, std::shared_ptr<Tasks> tasks) {
  auto owner = jsc::makeJSCRuntime();
  auto &runtime = *owner;
  bool wantsReload = false;
  define(runtime, "print", [&](auto args) { std::cout << args[0].asString(runtime).utf8(runtime) << std::endl; });
  define(runtime, "reload", [&](auto) { wantsReload = true; });
  runtime.global().setProperty(
      runtime,
      TdlibModule::kModuleName.data(),
      jsi::Object::createFromHostObject(runtime, std::make_shared<TdlibModule>(tasks)));

  runtime.evaluateJavaScript(std::make_shared<jsi::StringBuffer>(script), "script");
  for (CallFunc task; !wantsReload && (task = tasks->take());) task(runtime);
  // As React Native does before it destroys a runtime.
  LongLivedObjectCollection::get(runtime).clear();
  return wantsReload;
}

} // namespace

int main(int, char **argv) {
  std::cin.tie(nullptr);
  auto tasks = std::make_shared<Tasks>();
  std::jthread input(readInput, tasks);
  while (run(argv[1], tasks)) {
  }
  linnet::TdClients::shared().closeBeforeExit();
}
