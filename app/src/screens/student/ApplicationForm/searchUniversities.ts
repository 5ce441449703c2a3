import { foldText } from '@scholarship/domain';
import { universityNames } from '@scholarship/domain/universities';

const mostMatches = 5;

const index = universityNames.map((name) => {
  const words = foldText(name).split(/[ -]/);
  return { name, joined: words.join(''), initials: words.map((word) => word[0]).join('') };
});

/** Finds a university by parts of its name, or by initials such as ODTÜ. */
export function searchUniversities(typed: string): string[] {
  const parts = foldText(typed).split(/[ .-]+/);
  const query = parts.join('');
  if (query.length < 2) return [];
  const ranked = [
    ...index.filter(({ initials }) => initials === query),
    ...index.filter(({ joined }) => joined.startsWith(query)),
    ...index.filter(({ joined }) => parts.every((part) => joined.includes(part))),
  ];
  return [...new Set(ranked.map(({ name }) => name))].slice(0, mostMatches);
}
