/** What reading typed text gives. A reason is a code that the app translates. */
export type Parsed<Value, Reason extends string> =
  {ok: true; value: Value} | {ok: false; reason: Reason};
