import { useEffect, useState, type ReactNode } from 'react';
import { API_URL } from '../api-url';

const POLL_INTERVAL_MS = 1000;
const VISIBLE_MESSAGE_COUNT = 3;

type Message = Record<'to' | 'subject' | 'text', string>;

async function fetchMessages(): Promise<Message[]> {
  const response = await fetch(`${API_URL}/dev/mail`);
  return (await response.json()) as Message[];
}

export function MailSection(): ReactNode {
  const [messages, setMessages] = useState<Message[] | 'unreachable'>([]);
  useEffect(() => {
    const timer = setInterval(() => {
      fetchMessages().then(setMessages, () => setMessages('unreachable'));
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  if (messages === 'unreachable') return <h3>Mail: the API is unreachable</h3>;
  return (
    <section>
      <h3>Mail ({messages.length})</h3>
      {messages.slice(0, VISIBLE_MESSAGE_COUNT).map(({ to, subject, text }, index) => (
        <details key={messages.length - index}>
          <summary>{subject}</summary>
          <p>To: {to}</p>
          <p>{text}</p>
        </details>
      ))}
    </section>
  );
}
