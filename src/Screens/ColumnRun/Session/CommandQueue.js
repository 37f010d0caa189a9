/**
 * Runs commands one at a time, in call order. A command starts synchronously
 * when the queue is idle. `onChange` is called after each command, and whenever
 * `getStatus()` changes.
 */
export const createCommandQueue = ({ onChange, onError }) => {
  const commands = [];
  let status = { isLoading: false, loadError: null };
  let resumeLoad = null;

  const setStatus = (isLoading, loadError = null) => {
    status = { isLoading, loadError };
    onChange();
  };

  const drainCommands = async () => {
    while (commands.length > 0) {
      try {
        await commands[0]();
      } catch (error) {
        onError(error);
      }
      commands.shift();
      setStatus(status.isLoading && commands.length > 0);
    }
  };

  return {
    getStatus: () => status,
    isIdle: () => commands.length === 0,

    /** Returns a function that enqueues a call of `command`. */
    wrapCommand:
      command =>
      (...args) => {
        commands.push(() => command(...args));
        if (commands.length === 1) {
          drainCommands();
        }
      },

    /**
     * Resolves the result of `load`. A failure suspends the queue until
     * `retryLoad`, because later commands would otherwise edit the wrong row.
     */
    waitForLoad: async load => {
      for (;;) {
        setStatus(true);
        try {
          return await load();
        } catch (error) {
          await new Promise(resolve => {
            resumeLoad = resolve;
            setStatus(true, error);
          });
        }
      }
    },

    retryLoad: () => resumeLoad(),
  };
};
