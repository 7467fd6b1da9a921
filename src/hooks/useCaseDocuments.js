import { useNavigation } from '@react-navigation/native';
import {
  addCaseFile,
  getDocumentFilePath,
  listDocuments,
  requestDocument,
  reuseDocumentFile,
  reviewDocument,
  uploadDocumentFile,
  withdrawDocument,
} from '../api/caseDocuments';
import { useCaseMutation } from './useCases';
import { useCompanyList } from './useCompanyData';
import { useCompanyId } from './useSession';

export const useDocuments = (filter, options) =>
  useCompanyList('documents', listDocuments, filter, options);

export const useRequestDocument = () => useCaseMutation(requestDocument);

export const useAddCaseFile = () => useCaseMutation(addCaseFile);

export const useUploadDocumentFile = () => useCaseMutation(uploadDocumentFile);

export const useReuseDocumentFile = () => useCaseMutation(reuseDocumentFile);

export const useReviewDocument = () => useCaseMutation(reviewDocument);

export const useWithdrawDocument = () => useCaseMutation(withdrawDocument);

/** Returns a function that opens a document's file in the preview. */
export function usePreviewDocument() {
  const navigation = useNavigation();
  const companyId = useCompanyId();
  return ({ id, fileName, mime }) =>
    navigation.navigate('FilePreview', {
      path: getDocumentFilePath(companyId, id),
      fileName,
      mime,
    });
}
