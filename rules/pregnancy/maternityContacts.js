// These are the household's own emergency contacts, so a number typed once is at hand everywhere.
import { derivedId } from '../records/index.js';

const slot = (name, role) => ({ name, role, id: derivedId('emergencyContact', name) });

// In the order to phone them: the unit answers day and night. The role `doctor` is the child's.
const SLOTS = [
  slot('maternityUnit', 'midwife'),
  slot('midwife', 'midwife'),
  slot('obstetrician', 'other'),
];

const isInSlot = (contact) => SLOTS.some(({ id }) => id === contact.id);

/** The three places in the maternity record, each with its `contact` if it has one. */
export const listMaternityContacts = (contacts) => {
  const otherMidwife = contacts.find((contact) => contact.role === 'midwife' && !isInSlot(contact));

  return SLOTS.map((place) => {
    const own = contacts.find(({ id }) => id === place.id);
    return { ...place, contact: place.name === 'midwife' ? (own ?? otherMidwife) : own };
  });
};

export const findMaternityContact = (contacts, name) =>
  listMaternityContacts(contacts).find((place) => place.name === name);

export const contactToPhone = (contacts) =>
  listMaternityContacts(contacts).find(({ contact }) => contact?.role === 'midwife')?.contact ??
  null;
