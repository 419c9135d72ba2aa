import { useEffect, useRef, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { useServices } from '../../hooks/useServices';
import { buildFlowchartDocument } from '../../pdf/flowchartDocument';
import { buildListDocument } from '../../pdf/listDocument';
import { showError } from '../../store/actions/writeActions';
import { selectTags } from '../../store/selectors/recordSelectors';
import { selectDateFormats, selectNow } from '../../store/slices/environmentSlice';

const DOCUMENT_BUILDERS = { flowchart: buildFlowchartDocument, list: buildListDocument };

/** Prints or shares the view that is showing, with its filter. */
export function useProjectPdf({ projectView, viewMode, filter }) {
  const dispatch = useDispatch();
  const store = useStore();
  const { printer, crashReporter } = useServices();
  const [isPreparing, setIsPreparing] = useState(false);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function createPdf() {
    const fontFaces = await printer.loadFontFaces();
    const state = store.getState();
    const document = DOCUMENT_BUILDERS[viewMode]({
      ...projectView,
      filter,
      fontFaces,
      tags: selectTags(state),
      now: selectNow(state),
      formats: selectDateFormats(state),
    });
    return printer.createPdf(document);
  }

  async function presentPdf(openDialog, failureMessage) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setIsPreparing(true);
    try {
      const pdf = await createPdf();
      if (signal.aborted) return;
      setIsPreparing(false);
      await openDialog(pdf);
    } catch (error) {
      crashReporter.recordError(error);
      if (signal.aborted) return;
      setIsPreparing(false);
      dispatch(showError(failureMessage));
    }
  }

  return {
    isPreparing,
    print: () => presentPdf(printer.printPdf, 'That could not be printed. Please try again.'),
    share: () => presentPdf(printer.sharePdf, 'The PDF could not be exported. Please try again.'),
    cancel() {
      controllerRef.current.abort();
      setIsPreparing(false);
    },
  };
}
