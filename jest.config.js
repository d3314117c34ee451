import { createRequire } from "node:module";

const require = createRequire(import.meta.url);

function project(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const scripts = "\\.[jt]sx?$";
  const [, babelOptions] = preset.transform[scripts];
  return {
    ...preset,
    roots: ["<rootDir>/tests/frontend", "<rootDir>/frontend", "<rootDir>/domain"],
    testMatch: ["<rootDir>/tests/frontend/**/*.test.{ts,tsx}"],
    transform: {
      ...preset.transform,
      [scripts]: [
        "babel-jest",
        {
          ...babelOptions,
          configFile: require.resolve("./frontend/babel.config.js"),
          plugins: ["@babel/plugin-transform-dynamic-import"],
        },
      ],
    },
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      "^@/(.*)$": "<rootDir>/frontend/$1",
      // The Node builds reach the stand-in server over real sockets.
      "^axios$": require.resolve("axios"),
      "^socket.io-client$": require.resolve("socket.io-client"),
      "^engine.io-client$": require.resolve("engine.io-client"),
      "^ws$": require.resolve("ws"),
    },
    setupFilesAfterEnv: ["<rootDir>/tests/frontend/support/setup.tsx"],
  };
}

export default { projects: [project("ios"), project("android")], testTimeout: 120_000 };
