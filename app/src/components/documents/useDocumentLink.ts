import type { DocumentLink } from '@scholarship/domain';
import { useEffect, useState } from 'react';
import { api } from '@/services/api';

interface LinkState {
  link?: DocumentLink;
  error?: Error;
}

/** A link that is fresh at mount. Links expire within minutes, so they stay out of the persisted cache. */
export function useDocumentLink(id: string, enabled = true): LinkState {
  const [state, setState] = useState<LinkState>({});
  const wanted = enabled && !state.link;
  useEffect(() => {
    if (!wanted) return;
    let mounted = true;
    api.getDocumentLink({ params: { id } }).then(
      (link) => mounted && setState({ link }),
      (error: Error) => mounted && setState({ error }),
    );
    return () => {
      mounted = false;
    };
  }, [id, wanted]);
  return state;
}
