import type { EditRecord, Fields, Journal } from '../journal';
import type { Outcome } from '../outcome';

const CHECKED_FIELDS = ['isListed', 'name', 'quantity', 'inCart', 'pricePaid', 'position'] as const;

const isMove = (edit: EditRecord) => edit.fields.isListed === undefined;

/**
 * An edit may lose only to the other phone's later edit of the item, and only if that one could
 * have reached the server first. A move competes with moves alone.
 */
function canLose(edit: EditRecord, itemEdits: EditRecord[]): boolean {
  return itemEdits.some(
    (rival) =>
      rival.phoneName !== edit.phoneName &&
      rival.timeMs > edit.timeMs &&
      rival.timeMs <= edit.acknowledgedAtMs &&
      isMove(rival) === isMove(edit),
  );
}

/** The values of `field`, newest first, down to the newest edit that must have been applied. */
function getAllowedValues(itemEdits: EditRecord[], field: keyof Fields): unknown[] {
  const values = [];
  for (const edit of itemEdits.filter(({ fields }) => field in fields).reverse()) {
    values.push(edit.fields[field]);
    if (!canLose(edit, itemEdits)) break;
  }
  return values;
}

function* checkItem(itemEdits: EditRecord[], actual: Fields): Generator<string> {
  for (const field of CHECKED_FIELDS.filter((each) => each in actual)) {
    const allowedValues = getAllowedValues(itemEdits, field);
    if (allowedValues.includes(actual[field])) continue;
    const expected = JSON.stringify(allowedValues);
    yield `Lost edit: ${field} of ${itemEdits[0]?.fields.name} is ${actual[field]}; expected one of ${expected}`;
  }
}

/** No acknowledged edit is lost, except to a later edit of that item or to its purchase. */
export function* checkEdits(outcome: Outcome, journal: Journal): Generator<string> {
  const { name: listName, items = [] } = outcome.snapshot.list ?? {};
  const purchasedIds = outcome.purchases.flatMap((purchase) => purchase.items.map(({ id }) => id));

  for (const itemId of new Set(journal.edits.map((edit) => edit.itemId))) {
    if (purchasedIds.includes(itemId)) continue;
    const item = items.find(({ id }) => id === itemId);
    const itemEdits = journal.edits.filter((edit) => edit.itemId === itemId);
    yield* checkItem(itemEdits, { ...item, isListed: item !== undefined });
  }

  if (listName !== journal.listName) {
    yield `Lost edit: the list name is ${listName}; expected ${journal.listName}`;
  }
  for (const { rejections } of outcome.phoneStates.values()) {
    for (const { type, code } of rejections.filter((each) => each.type !== 'checkout')) {
      yield `Lost edit: ${type} was rejected with ${code}`;
    }
  }
}
