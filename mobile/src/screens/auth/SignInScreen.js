import { useState } from 'react';
import { useSelector } from 'react-redux';

import CodeStep from './CodeStep';
import EmailStep from './EmailStep';

export default function SignInScreen() {
  const expiredSession = useSelector((state) => state.session.expiredSession);
  const [email, setEmail] = useState(expiredSession && !expiredSession.isAccountDeleted ? expiredSession.email : '');
  const [sentCode, setSentCode] = useState(null);

  /** `response` is `{ email, codeLength }`. */
  function handleCodeSent(response) {
    setEmail(response.email);
    setSentCode(response);
  }

  return sentCode ? (
    <CodeStep {...sentCode} onCodeSent={handleCodeSent} onBack={() => setSentCode(null)} />
  ) : (
    <EmailStep initialEmail={email} expiredSession={expiredSession} onCodeSent={handleCodeSent} />
  );
}
