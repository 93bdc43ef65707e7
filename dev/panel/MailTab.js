import { lightFormat } from 'date-fns/lightFormat';

import { fetchMail } from '../toolsClient.js';
import { useFetched } from './hooks.js';
import { Group, Label, Line } from './parts.js';

const MailTab = () => {
  const { value: messages, error } = useFetched(fetchMail);

  if (error) return <Label role="alert">Could not read the mail: {error.message}</Label>;
  if (messages?.length === 0) return <Label muted>No mail yet. Sign-in codes arrive here.</Label>;

  return messages?.map(({ id, to, subject, text, receivedAt }) => (
    <Group key={id} title={`${lightFormat(receivedAt, 'HH:mm')} to ${to}`}>
      <Line title={subject} detail={text} />
    </Group>
  ));
};

export default MailTab;
