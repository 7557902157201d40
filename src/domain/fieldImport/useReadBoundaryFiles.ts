import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import {
  fetchImportedShapes,
  FileTooLargeError,
  pickBoundaryFiles,
  type ImportedShape,
} from "../../services/fieldImport/boundaryFiles";
import { playHaptic } from "../../shared/utils/haptics";
import { useFields } from "../fields/useFields";
import { buildCandidates, type ImportCandidate } from "./importCandidates";

export { FileTooLargeError };

/** Opens the file picker and has the server read each file. The result is empty on cancellation. */
export function useReadBoundaryFiles(): UseMutationResult<ImportCandidate[], Error, void> {
  const fields = useFields();
  return useMutation({
    async mutationFn() {
      const shapes: ImportedShape[] = [];
      // One at a time, so that each upload has a weak connection to itself.
      for (const uri of await pickBoundaryFiles()) shapes.push(...(await fetchImportedShapes(uri)));
      return buildCandidates(shapes, fields);
    },
    onError: () => playHaptic("error"),
  });
}
