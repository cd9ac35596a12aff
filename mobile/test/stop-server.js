const { once } = require('node:events');
const { rmSync } = require('node:fs');

module.exports = async () => {
  const { child, folder } = globalThis.testServer;
  child.kill();
  await once(child, 'exit');
  rmSync(folder, { recursive: true });
};
