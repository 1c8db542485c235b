export const memorySecrets = (secrets = new Map()) => ({
  get: async name => secrets.get(name),
  set: async (name, value) => secrets.set(name, value),
  remove: async name => secrets.delete(name),
});
