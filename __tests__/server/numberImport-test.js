import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {promisify} from 'node:util';
import {openNumberFile} from '../../server/commands/numberFile.js';
import {addUnit, assertRefused, bodyOf, signUp} from '../support/client.js';
import {cliPath, scratchFolder, startTestServer} from '../support/server.js';

const server = await startTestServer();
after(server.stop);

function fileOf(content) {
  const file = join(scratchFolder(), 'numbers.csv');
  writeFileSync(file, content);
  return file;
}

const cli = (...args) =>
  promisify(execFile)(process.execPath, [cliPath, 'numbers', ...args], {
    env: {BUZZER_DATABASE: server.env.BUZZER_DATABASE},
    maxBuffer: 64 * 1024 * 1024,
  });

async function digitsIn(content) {
  const found = [];
  for await (const {text} of (await openNumberFile(fileOf(content)))()) {
    found.push(text.replace(/\D/g, '').slice(-10));
  }
  return found;
}

const savedAs = {
  'a plain list': '6042340001\n(604) 234-0002',
  'a byte-order mark and CRLF':
    '\ufeffnumber\r\n+16042340001\r\n+16042340002\r\n',
  'UTF-16 with tabs': Buffer.from(
    '\ufeffCity\tPhone Number\r\nDelta\t6042340001\r\nDelta\t6042340002\r\n',
    'utf16le',
  ),
  'Windows-1252': Buffer.from(
    'Ville;Numéro\nLévis;6042340001\nLévis;6042340002\n',
    'latin1',
  ),
  'semicolons and decimal commas':
    'Cost;DID\n1,15;604.234.0001\n2;604.234.0002\n',
  'a title and empty rows':
    'Inventory\nAccount,2125550000\n\n,\nCity,Number\n"Delta, BC",6042340001\n,\n\nDelta,6042340002\n',
  "a spreadsheet's text and decimal cells":
    'number\n="16042340001"\n16042340002.0\n',
  'a second column of phone numbers':
    'Forward to,Phone number\n2502340009,6042340001\n,6042340002\n',
  'no header, and the number twice':
    'PN1,+16042340001,(604) 234-0001\nPN2,+16042340002,Lobby\n',
  'tabs and an empty first cell':
    'Name\tDID\n\t6042340001\nLobby\t6042340002\n',
  'semicolons and a note that ends in a line break':
    'DID;Note\n6042340001;"Lobby\n"\n6042340002;\n',
  'a column of row numbers': 'Number,Phone\n1,6042340001\n2,6042340002\n',
  'old Mac line ends': '6042340001\r6042340002\r',
};

for (const [name, content] of Object.entries(savedAs)) {
  test(`reads ${name}`, async () =>
    assert.deepEqual(await digitsIn(content), ['6042340001', '6042340002']));
}

test('a spoiled column of numbers is never swapped for another', async () => {
  for (const spoiled of ['1.6E+10', '234-0001']) {
    const file = fileOf(`Phone number,Forward to\n${spoiled},2502340009\n`);
    assert.match((await cli('import', file)).stdout, /^0 added.* 1 skipped/m);
  }
});

test('an unclear or broken file is refused with its cause', async () => {
  await assert.rejects(
    digitsIn('6042340001,2502340009\n'),
    /Line 1: columns 1 and 2 hold different phone numbers/,
  );
  await assert.rejects(
    digitsIn('Name,City\nLobby,Delta\n'),
    /has no phone numbers/,
  );
  await assert.rejects(
    cli('import', fileOf('number\n7782340001\n"7782340002\n')),
    {code: 1, stderr: /Quote Not Closed.*line 3/},
  );
  await assert.rejects(cli('import', join(scratchFolder(), 'missing.csv')), {
    code: 1,
    stderr: /missing.csv could not be read/,
  });
  assert.doesNotMatch((await cli('list')).stdout, /778234/);
});

test('an import reports each line, works while the server runs, and changes nothing the second time', async () => {
  const file = fileOf(
    'SID,Number\nPN1,604-234-0001\nPN2,1.60423E+10\nPN3,867-234-0001\nPN4,(604) 234-0001\nPN5,604-555-0100\nPN6,234-0001\n',
  );
  assert.deepEqual((await cli('import', file)).stdout.trim().split('\n'), [
    'Line 2: added +16042340001',
    'Line 3: skipped "1.60423E+10". A spreadsheet rounded this number. Export the column as text.',
    'Line 4: skipped "867-234-0001". Its area code is outside the service area.',
    'Line 5: +16042340001 is already in the pool',
    'Line 6: skipped "604-555-0100". 555-0100 to 555-0199 are fictional.',
    'Line 7: skipped "234-0001". The area code is missing.',
    '1 added, 1 already in the pool, 4 skipped.',
  ]);

  const account = await signUp(server);
  const unit = await addUnit(account, {region: 'BC', areaCode: '604'});
  assert.deepEqual(
    [unit.phoneNumber, unit.numberProviderId],
    ['+16042340001', 'PN1'],
  );
  await assertRefused(
    account.post(`/units/${unit.id}/phones`, {
      name: 'Loop',
      number: unit.phoneNumber,
    }),
    422,
    'phone_in_pool',
  );

  assert.match((await cli('import', file)).stdout, /^0 added, 2 already/m);
  assert.equal(
    (await cli('list')).stdout,
    'number,status,restsUntil\n+16042340001,in use,\n',
  );
  await bodyOf(
    account.delete(`/units/${unit.id}`, {confirm: unit.phoneNumber}),
  );
  assert.match((await cli('list')).stdout, /\+16042340001,resting,20/);
});

test('a long import shows progress, and all of it is listed', async () => {
  const numbers = Array.from(
    {length: 10_001},
    (_, index) => `${2122200000 + index}`,
  );
  const {stderr} = await cli('import', fileOf(numbers.join('\n')));
  assert.match(stderr, /10000 of 10001 rows/);
  assert.equal((await cli('list')).stdout.match(/^\+1212/gm).length, 10_001);
});
