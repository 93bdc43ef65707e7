import { DOCUMENT_MAX_MEGABYTES } from '../../../rules/records/kinds/documents.js';

const LIMIT = `${DOCUMENT_MAX_MEGABYTES}\u00a0MB`;

export default {
  documents: {
    add: 'Add a document',
    edit: 'Edit document',
    takePhoto: 'Take a photo',
    choosePhoto: 'Choose from your photos',
    import: 'Import',
    cameraDenied: 'The camera isn’t allowed, so choose a file instead.',
    limits: `Photos, and PDFs up to ${LIMIT}. Only your household can see them, and photos are stored without their location.`,
    pdf: 'PDF',
    share: 'Share',
    openOrShare: 'Open or share',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    loading: 'Fetching the document',
    unavailable: 'Not on this phone yet',
    recall: 'Ask your other phones for it',

    empty: {
      title: 'Keep the papers to hand',
      text: 'Photograph check-up booklet pages, findings or the birth certificate, or import a PDF.',
    },
    categories: {
      checkupBook: 'Check-up booklet',
      finding: 'Medical finding',
      certificate: 'Certificate',
      other: 'Other document',
    },
    groups: {
      checkupBook: 'Check-up booklet',
      finding: 'Medical findings',
      certificate: 'Certificates',
      other: 'Other documents',
    },
    form: { title: 'Title', category: 'Category', preview: 'The photo to save' },
    pdfReady: {
      title: 'This PDF is ready',
      text: 'It’s saved on this phone. To read it, tap “Open or share” and choose an app.',
    },
    refused: {
      title: '“{{title}}” is only on this phone',
      text: '{{reason}} Tap to try again.',
    },
    delete: {
      title: 'Delete this document?',
      message: '“{{title}}” will be removed for everyone in your household. This can’t be undone.',
      confirm: 'Delete for good',
    },
  },

  errors: {
    documentTooLarge: `That file is too large. The limit is ${LIMIT}, so try photographing the pages.`,
    documentType: 'That file can’t be read as a picture or a PDF.',
    documentsFull: 'Your household’s document space is full. Delete some to make room.',
    documentUnknown: 'Our server no longer has this file.',
    documentNotUploaded:
      'It will arrive once the phone that added it is online with Lullwren open.',
    documentNotKept: 'The file could not be saved. This phone’s storage may be full.',
  },
};
