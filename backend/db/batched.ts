interface Waiter<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

const LARGEST_BATCH = 64;

/**
 * Lets concurrent callers share one run, and so one commit. Nobody waits for a
 * batch to fill: it is whoever came while the last one ran. `run` gives each
 * input its own result or error, in order.
 */
export function batched<Input, Output>(
  run: (inputs: Input[]) => Promise<(Output | Error)[]>
) {
  const waiting: Waiter<Input, Output>[] = [];
  let isRunning = false;

  async function runNext() {
    const batch = waiting.splice(0, LARGEST_BATCH);
    try {
      const outputs = await run(batch.map(({ input }) => input));
      outputs.forEach((output, index) => {
        if (output instanceof Error) batch[index]?.reject(output);
        else batch[index]?.resolve(output);
      });
    } catch (error) {
      for (const { reject } of batch) reject(error);
    }
    isRunning = waiting.length > 0;
    if (isRunning) setImmediate(runNext);
  }

  return (input: Input) =>
    new Promise<Output>((resolve, reject) => {
      waiting.push({ input, resolve, reject });
      if (!isRunning) setImmediate(runNext);
      isRunning = true;
    });
}
