import { describePushSenderContract } from '../../tests/contracts/pushSender';
import { createFakePushSender } from './pushSender';

describePushSenderContract('the fake', () => {
  const sender = createFakePushSender();
  return {
    sender,
    listDeliveries: (token) =>
      sender.pushes
        .filter((push) => push.token === token)
        .map(({ title, reference }) => ({ title, data: reference })),
    invalidateToken: (token) => sender.invalidTokens.add(token),
    setFailing(isFailing) {
      sender.isFailing = isFailing;
    },
  };
});
