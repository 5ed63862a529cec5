import { toComparisonKey } from '../../domain/text.js';
import { quoteValue } from '../candidate.js';
import type { CellContext, CellType } from '../table/columns.js';
import type { TableRow } from '../table/tableRow.js';

/** What may precede a ward's name in an address, so that 江東区 is not 東区. */
const WARD_PREFIX_PATTERN = /(^|[市都\d])$/;

function findWardId(text: string, { wards }: CellContext): string | undefined {
  const key = toComparisonKey(text);
  return wards.find(({ id, name, translations }) =>
    [id, name, name.replace(/区$/, ''), translations?.en?.name].some(
      label => label && toComparisonKey(label) === key,
    ),
  )?.id;
}

export function describeWards({ wards }: CellContext): string {
  return wards.length > 0
    ? `a ward: ${wards.map(({ id, name }) => `${id} (${name})`).join(', ')}`
    : 'a published ward; publish the wards dataset first';
}

export const wardType: CellType<string> = {
  parse: findWardId,
  format: String,
  expected: describeWards,
};

export function findWardIdInAddress(
  address: string,
  { wards }: CellContext,
): string | undefined {
  const addressKey = toComparisonKey(address);
  const matches = wards.filter(({ name }) => {
    const index = addressKey.indexOf(name);
    return index >= 0 && WARD_PREFIX_PATTERN.test(addressKey.slice(0, index));
  });
  return matches.length === 1 ? matches[0]?.id : undefined;
}

/** Returns the ward of a row with no ward cell: from its address, or --ward. */
export function inferWardId(row: TableRow): string | undefined {
  const { context } = row;
  const wardId =
    findWardIdInAddress(row.getText('address'), context) ??
    findWardIdInAddress(row.getText('municipality'), context) ??
    context.defaultWardId;
  if (!wardId) {
    const address = quoteValue(row.getText('address'));
    row.addError(
      'ward',
      `expected this column, the address ${address} or --ward to name ${describeWards(context)}`,
    );
  }
  return wardId;
}
