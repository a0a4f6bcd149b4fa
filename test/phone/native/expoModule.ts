/** A native module as Expo hands it to JavaScript: its members, and events. */
export function expoModule(name, members) {
  return Object.assign(new globalThis.expo.NativeModule(), { __expo_module_name__: name }, members);
}
