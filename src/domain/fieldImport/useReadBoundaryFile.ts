import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import {
  fetchImportedShapes,
  FileTooLargeError,
  pickBoundaryFile,
} from "../../services/fieldImport/boundaryFiles";
import { playHaptic } from "../../shared/utils/haptics";
import { useFields } from "../fields/useFields";
import { buildCandidates, type ImportCandidate } from "./importCandidates";

export { FileTooLargeError };

/** Opens the file picker and has the server read the file. The result is null on cancellation. */
export function useReadBoundaryFile(): UseMutationResult<ImportCandidate[] | null, Error, void> {
  const fields = useFields();
  return useMutation({
    async mutationFn() {
      const uri = await pickBoundaryFile();
      return uri === null ? null : buildCandidates(await fetchImportedShapes(uri), fields);
    },
    onError: () => playHaptic("error"),
  });
}
