/** Lets React render and handle touches between the steps of a long job. */
export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
