import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import type { ParseResult, SmartSource } from '@/core/api/smart';
import { toOffsetDateTime } from '@/core/calendar/dateTime';
import { createDraftBatch } from '@/db/queries/draftBatches';
import { runWrite } from '@/db/write/writer';
import { RequestError } from '@/src/services/api/requestError';
import { reportError } from '@/src/services/crashReports';
import { preparePhoto } from '@/src/services/photos';
import type { PickedInput } from '@/src/services/smart/pickInput';
import { fetchExchangeRates, requestParse } from '@/src/services/smart/smartRequests';

import { useCurrentLedger } from './useCurrentLedger';
import { useDatabaseContext } from './useDatabase';
import { useLocale } from './useLocale';
import { useServices } from './useServices';

export interface SmartInput extends Partial<PickedInput> {
  text?: string;
  password?: string;
}

export interface SmartParse {
  source: SmartSource;
  submitInput: (input: SmartInput) => void;
  cancelRequest: () => void;
  /** Clears the last input with its error or result. */
  clearInput: () => void;
  isPending: boolean;
  /** The last submitted input, kept for a retry. */
  input: SmartInput | undefined;
  error: Error | null;
  /** A result without drafts. */
  emptyResult?: ParseResult;
  /** The stored batch of a result with drafts. */
  batchId?: string;
}

/** Sends input to the server and stores the drafts that it returns. Unmounting cancels the request. */
export function useSmartParse(source: SmartSource): SmartParse {
  const services = useServices();
  const writeContext = useDatabaseContext();
  const { id: ledgerId, currency } = useCurrentLedger();
  const { deviceLocale: locale } = useLocale();
  const controllerRef = useRef<AbortController | null>(null);

  async function parseInput({
    fileName,
    photoUri,
    ...content
  }: SmartInput): Promise<Pick<SmartParse, 'emptyResult' | 'batchId'>> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const now = toOffsetDateTime(services.clock.now());
    const result = await requestParse(services, { source, locale, currency, now, ...content, signal });
    if (result.drafts.length === 0) return { emptyResult: result };

    const needsRates = result.drafts.some((draft) => draft.currency !== currency);
    const exchangeRates = needsRates
      ? await fetchExchangeRates(services.api, currency, signal)
      : { base: currency, rates: {} };
    // A statement's screenshot shows other payments too, so its entries do not keep it.
    const photo = source === 'receipt' && photoUri ? await preparePhoto(photoUri, 'attachment') : undefined;
    if (signal.aborted) throw new RequestError('canceled', 'the request was canceled before its drafts were stored');

    const batchInput = { ledgerId, source, result, exchangeRates, fileName, photo };
    return { batchId: await runWrite(writeContext, (writer) => createDraftBatch(writer, batchInput)) };
  }

  const { mutate, reset, variables, data, error, isPending } = useMutation({
    mutationFn: parseInput,
    onError: (failure) => {
      if (!(failure instanceof RequestError)) reportError(failure);
    },
    gcTime: 0,
  });
  useEffect(() => () => controllerRef.current?.abort(), []);

  const cancelRequest = (): void => controllerRef.current?.abort();
  return { source, submitInput: mutate, cancelRequest, clearInput: reset, isPending, input: variables, error, ...data };
}
