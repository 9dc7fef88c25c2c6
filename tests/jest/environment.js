// Jest's Node environment on an ordinary global object. On Jest's own, each use of `Math` or `Object`
// goes through an interceptor, which makes the phone suites about a third slower.
const vm = require('node:vm');
const { TestEnvironment } = require('jest-environment-node');

module.exports = class extends TestEnvironment {
    constructor(...args) {
        const { createContext } = vm;
        vm.createContext = () => createContext(vm.constants.DONT_CONTEXTIFY);
        super(...args);
        vm.createContext = createContext;
        // React takes a stack for each element, so Jest's 100 frames cost nearly as much again.
        this.global.Error.stackTraceLimit = 10;
    }
};
