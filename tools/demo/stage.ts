import type {User, UserChange} from '@credit-book/core';

/** A signed-in user. `call` throws on a refusal. */
export interface Person {
  email: string;
  user: User;
  call<Reply>(method: string, path: string, body?: object): Promise<Reply>;
}

/** A running server whose clock can be moved. */
export interface Stage {
  setTime(instant: number): void;
  person(profile: UserChange, email: string): Promise<Person>;
}
