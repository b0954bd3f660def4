import { buildData } from '@/test/support/builders';

import { openTab, pressControl, renderApp } from './support/renderApp';

test('a citation opens the official text', async () => {
  const { openUrl } = await renderApp({ data: buildData() });
  await pressControl('View statement');
  await pressControl('§ 3 BUrlG', 'link');
  expect(openUrl).toHaveBeenCalledWith('https://www.gesetze-im-internet.de/burlg/__3.html');
});

test('the legal notice links to the Federal Leave Act', async () => {
  const { openUrl } = await renderApp({ data: buildData() });
  await openTab('Settings');
  await pressControl(/Legal notice/);
  await pressControl('Read the Federal Leave Act');
  expect(openUrl).toHaveBeenCalledWith('https://www.gesetze-im-internet.de/burlg/');
});

test('a leave request goes to the share sheet in German', async () => {
  const { files } = await renderApp({ data: buildData({ entries: [{ from: '2027-05-07' }] }) });
  await pressControl('Share 2027');
  await pressControl(/Leave request/);
  await pressControl('Share text');
  expect(files.shareText).toHaveBeenCalledWith(
    expect.stringContaining('7. Mai 2027 (1 Urlaubstag)'),
  );
});
