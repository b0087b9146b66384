import {useEffect, useState} from 'react';
import {usePreferences} from '@/context/Preferences';
import {useDoor} from '@/context/Session';
import {
  forgetAwaitedCode,
  readAwaitedCode,
  saveAwaitedCode,
} from '@/services/awaitedCode';
import {failedWith} from '@/services/http/ApiError';
import {moveToServer} from '@/services/moveToServer';
import {chosenServer} from '@/services/preferences';

/** `earlier`: no more letters go for now, since the inbox already holds a good code. */
export type Sending = 'sent' | 'earlier';

interface SignInSteps {
  server: string;
  wasRefused: boolean;
  wasErased: boolean;
  changeServer(server: string): Promise<void>;
  sendCode(email: string): Promise<Sending>;
  verify(email: string, code: string): Promise<void>;
}

export function useSignIn(): SignInSteps {
  const {backend, sessions} = useDoor();
  const {preferences, prefer} = usePreferences();
  const server = chosenServer(preferences);
  return {
    server,
    wasRefused: sessions.wasRefused(),
    wasErased: sessions.wasErased(),
    changeServer: next =>
      moveToServer(next, backend, () => prefer({server: next})),
    async sendCode(email) {
      const sending = await backend.sendCode(server, email).then(
        (): Sending => 'sent',
        (error: unknown): Sending => {
          if (
            failedWith(error, 'rate_limited') &&
            (error.details.liveCode ?? 'none') !== 'none'
          )
            return 'earlier';
          throw error;
        },
      );
      await saveAwaitedCode(server, email);
      return sending;
    },
    async verify(email, code) {
      const reply = await backend.verifyCode(server, email, code);
      const {locale} = reply.user;
      prefer({role: reply.side, ...(locale !== 'system' && {locale})});
      await sessions.begin(server, reply);
    },
  };
}

interface Step {
  email: string;
  /** Set once there is a code to type. */
  sending?: Sending;
}

/** Where Sign-in stands, also after a restart. Undefined until the device's storage has been read. */
export function useSignInStep(): [Step | undefined, (step: Step) => void] {
  const server = chosenServer(usePreferences().preferences);
  const [step, setStep] = useState<Step>();
  useEffect(() => {
    void readAwaitedCode(server).then(email =>
      setStep(
        shown => shown ?? (email ? {email, sending: 'sent'} : {email: ''}),
      ),
    );
  }, [server]);
  return [
    step,
    next => {
      if (!next.sending) void forgetAwaitedCode();
      setStep(next);
    },
  ];
}
