import type { Document } from '@scholarship/domain';
import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { DocumentViewer } from './DocumentViewer';
import { FullScreen, orientations } from './FullScreen';

interface Props {
  document: Document | null;
  onClose: () => void;
}

export function DocumentModal({ document, onClose }: Props): ReactElement | null {
  return (
    document && (
      <Modal
        animationType="fade"
        supportedOrientations={orientations}
        aria-label={document.fileName}
        onRequestClose={onClose}
      >
        <FullScreen title={document.fileName} onClose={onClose}>
          <DocumentViewer document={document} />
        </FullScreen>
      </Modal>
    )
  );
}
