import { KANNEL_RESPONSES, startKannelStandIn } from '../../../dev/testing/server/kannelStandIn';
import { registerTeardown } from '../../../dev/testing/server/teardown';
import { createKannelGateway } from '../kannelGateway';

async function startKannel(response = KANNEL_RESPONSES.accepted) {
  const kannel = await startKannelStandIn(() => response);
  registerTeardown(kannel.stopServer);
  return kannel;
}

function sendMessage({ url }, { text = '123456 is your code', dltIds = null } = {}) {
  const settings = { url, username: 'ledger', password: 'secret', senderId: 'DOODHB', dltIds };
  const message = { phone: '9876543210', text, validityMinutes: 5 };
  return createKannelGateway(settings).sendMessage(message);
}

it('posts the message with its parameters in headers and none in the URL', async () => {
  const kannel = await startKannel();

  await sendMessage(kannel);

  expect(kannel.requests).toMatchObject([
    {
      method: 'POST',
      url: '/cgi-bin/sendsms',
      headers: {
        'x-kannel-username': 'ledger',
        'x-kannel-password': 'secret',
        'x-kannel-from': 'DOODHB',
        'x-kannel-to': '+919876543210',
        'x-kannel-validity': '5',
        'x-kannel-coding': '0',
      },
      body: '123456 is your code',
    },
  ]);
});

it('sends an Indian script with coding 2 and the UTF-8 charset', async () => {
  const kannel = await startKannel();

  await sendMessage(kannel, { text: 'आपका कोड 123456 है' });

  expect(kannel.requests[0]).toMatchObject({
    headers: { 'x-kannel-coding': '2', 'content-type': 'text/plain; charset=UTF-8' },
    body: 'आपका कोड 123456 है',
  });
});

it('sends the DLT ids as SMPP metadata', async () => {
  const kannel = await startKannel();

  await sendMessage(kannel, { dltIds: { entityId: '1101', templateId: '1107' } });

  expect(kannel.requests[0].headers['x-kannel-meta-data']).toBe(
    '?smpp?dlt_entity_id=1101&dlt_template_id=1107',
  );
});

it('resolves when Kannel queues the message', async () => {
  const kannel = await startKannel(KANNEL_RESPONSES.queued);

  await expect(sendMessage(kannel)).resolves.toBeUndefined();
});

it('rejects when Kannel refuses the password', async () => {
  const kannel = await startKannel(KANNEL_RESPONSES.wrongPassword);

  await expect(sendMessage(kannel)).rejects.toThrow(
    'Kannel returned 403: Authorization failed for sendsms',
  );
});

it('rejects when Kannel is not running', async () => {
  const kannel = await startKannel();

  await kannel.stopServer();

  await expect(sendMessage(kannel)).rejects.toMatchObject({ cause: { code: 'ECONNREFUSED' } });
});
