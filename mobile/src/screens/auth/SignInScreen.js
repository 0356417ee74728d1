import { useState } from 'react';

import CodeStep from './CodeStep';
import EmailStep from './EmailStep';

export default function SignInScreen() {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipient) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <CodeStep email={email} onBack={() => setIsCodeSent(false)} />
  ) : (
    <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />
  );
}
