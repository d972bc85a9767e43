/**
 * SMTP when it is set, the console on the practice network, and otherwise null: on a real
 * service, reset links in the console would let whoever reads it into any account.
 * @returns {Promise<((mail: {to: string, subject: string, text: string}) => Promise<unknown>) | null>}
 */
async function createMailer({mail: {smtpUrl, from}, trunk}, print) {
  if (smtpUrl) {
    const {createTransport} = await import('nodemailer');
    const transport = createTransport(smtpUrl);
    return ({to, ...mail}) =>
      transport.sendMail({...mail, from, to: {address: to}});
  }
  return trunk
    ? null
    : async ({to, subject, text}) =>
        print(`\nMail to ${to}: ${subject}\n\n${text}\n`);
}

export {createMailer};
