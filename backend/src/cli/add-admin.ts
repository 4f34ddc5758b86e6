import { formatMobile, parseMobile } from '@aaiye/rules/phone';

import { OperatorError } from '../core/errors';
import { runProgram } from '../core/program';
import { addAdmin } from '../services/accounts/roles';
import { withDatabase } from './with-database';

runProgram(async () => {
  const phone = parseMobile(process.argv.slice(2).join(''));
  if (!phone) throw new OperatorError('Give an Indian mobile number: npm run admin:add -- NUMBER');
  await withDatabase('Made someone an admin', (ctx) => addAdmin(ctx, phone));
  console.log(`${formatMobile(phone)} is an admin.`);
});
