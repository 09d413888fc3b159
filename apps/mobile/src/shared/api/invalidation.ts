import { generatedApi } from './generated';
import type { addTagTypes } from './generated';

type Tag = (typeof addTagTypes)[number];

/**
 * The generated mutations invalidate only their own OpenAPI tag. These are the other domains whose
 * queries show what a mutation with that tag changes.
 */
const RELATED_TAGS: Partial<Record<Tag, Tag[]>> = {
  lounges: ['auth', 'users', 'contracts', 'partners'],
  users: ['auth', 'lounges'],
  partners: ['contracts', 'vouchers', 'billing', 'lounges'],
  contracts: ['partners', 'billing', 'visits', 'review', 'lounges'],
  vouchers: ['partners'],
  flights: ['lounges'],
  visits: ['review', 'search', 'traffic', 'billing', 'vouchers'],
  review: ['visits', 'search', 'traffic', 'billing', 'vouchers'],
  billing: ['search', 'visits'],
  audit: ['search'],
};

/** Every write has an audit entry, so every mutation invalidates `audit`. */
function addRelatedTags(definition: { invalidatesTags?: unknown }): void {
  if (!Array.isArray(definition.invalidatesTags)) return;
  const ownTags: Tag[] = definition.invalidatesTags;
  const relatedTags = ownTags.flatMap((tag) => RELATED_TAGS[tag] ?? []);
  definition.invalidatesTags = [...ownTags, ...relatedTags, 'audit'];
}

export const api = generatedApi.enhanceEndpoints({
  endpoints: Object.fromEntries(
    Object.keys(generatedApi.endpoints).map((name) => [name, addRelatedTags]),
  ),
});
