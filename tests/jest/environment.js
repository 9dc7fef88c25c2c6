// Jest's Node environment on an ordinary global object. On Jest's own, each use of `Math` or `Object`
// goes through an interceptor, which makes pixel loops and React several times slower.
const vm = require('node:vm');
const { TestEnvironment } = require('jest-environment-node');

module.exports = class extends TestEnvironment {
    constructor(...args) {
        const { createContext } = vm;
        vm.createContext = () => createContext(vm.constants.DONT_CONTEXTIFY);
        super(...args);
        vm.createContext = createContext;
    }
};
