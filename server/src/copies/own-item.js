import { Refusal } from '../refusal.js';

/**
 * One item of a resource that has `find(value, id)`. The provider's token sees
 * every customer, so an id must be in this contract's own list.
 */
export async function ownItem({ copies }, resource, link, itemId) {
  const findIn = copy => copy && resource.find(copy.value, itemId);
  const item =
    findIn(await copies.stored(resource, link)) ??
    findIn(await copies.read(resource, link));
  if (!item) {
    throw new Refusal('not_found');
  }
  return item;
}
