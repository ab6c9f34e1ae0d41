interface Waiter<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

const LARGEST_BATCH = 64;
/** While one batch waits on a remote database, the next can be on its way. */
const BATCHES_AT_ONCE = 2;

/**
 * Lets concurrent callers share one run, and so one commit. Nobody waits for a
 * batch to fill: it is whoever came while the last one ran. `run` gives each
 * input its own result or error, in order.
 */
export function batched<Input, Output>(
  run: (inputs: Input[]) => Promise<(Output | Error)[]>
) {
  const waiting: Waiter<Input, Output>[] = [];
  let running = 0;
  let isScheduled = false;

  function schedule() {
    if (isScheduled || running === BATCHES_AT_ONCE || !waiting.length) return;
    isScheduled = true;
    setImmediate(runNext);
  }

  async function runNext() {
    isScheduled = false;
    running += 1;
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
    running -= 1;
    schedule();
  }

  return (input: Input) =>
    new Promise<Output>((resolve, reject) => {
      waiting.push({ input, resolve, reject });
      schedule();
    });
}
