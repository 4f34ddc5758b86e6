import pTimeout from 'p-timeout';

/** An order for tickets can make two calls, and the app waits 15 seconds for its answer. */
export const CALL_TIME_LIMIT_MS = 6000;

/** The same provider, except that a call left unanswered throws, as one that failed would. */
export function withTimeLimit<Provider extends object>(provider: Provider): Provider {
  return new Proxy(provider, {
    get:
      (_, method) =>
      (...args: unknown[]) => {
        const answer: unknown = Reflect.apply(
          Reflect.get(provider, method) as () => unknown,
          provider,
          args,
        );
        return answer instanceof Promise
          ? pTimeout(answer, { milliseconds: CALL_TIME_LIMIT_MS })
          : answer;
      },
  });
}
