import { useState } from 'react';
import { useSelector } from 'react-redux';

import CodeStep from './CodeStep';
import EmailStep from './EmailStep';

export default function SignInScreen() {
  const expiredSession = useSelector((state) => state.session.expiredSession);
  const [email, setEmail] = useState(expiredSession?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipient) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <CodeStep email={email} onBack={() => setIsCodeSent(false)} />
  ) : (
    <EmailStep initialEmail={email} expiredSession={expiredSession} onCodeSent={handleCodeSent} />
  );
}
