module.exports = async () => void globalThis.testServer.kill();
