import {
  Injectable,
  type CallHandler,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { IDEMPOTENCY_HEADER, ORGANIZATION_HEADER } from '@toeboard/contracts';
import { from, lastValueFrom, type Observable } from 'rxjs';
import type { Caller } from '../access/caller';
import { InvalidFieldError } from '../common/errors';
import { hashText } from '../common/tokens';
import { getRequest, isWriteRequest, type ApiRequest } from '../http/request';
import type { Change } from './change';
import { ChangeService } from './change.service';
import { ReceiptService, type IdempotentRequest } from './receipt.service';

const MAX_KEY_LENGTH = 200;

/** Marks a route that deduplicates by its own means, because its response must not be retained. */
export const SkipReceipt = Reflector.createDecorator<void, true>({ transform: () => true });

function getIdempotentRequest(request: ApiRequest, authId: string): IdempotentRequest | null {
  const key = request.get(IDEMPOTENCY_HEADER);
  if (!key) return null;
  if (key.length > MAX_KEY_LENGTH) {
    const message = `Idempotency-Key must have at most ${MAX_KEY_LENGTH} characters`;
    throw new InvalidFieldError('Idempotency-Key', message);
  }
  const { method, originalUrl, body, upload } = request;
  const content = [method, originalUrl, request.get(ORGANIZATION_HEADER), body, upload?.sha256];
  return { authId, key, requestHash: hashText(JSON.stringify(content)) };
}

/** Runs every write of a session or a public link in one transaction, at most once per `Idempotency-Key`. */
@Injectable()
export class ChangeInterceptor implements NestInterceptor {
  constructor(
    private readonly reflector: Reflector,
    private readonly changes: ChangeService,
    private readonly receipts: ReceiptService,
  ) {}

  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const request = getRequest(context);
    const { caller } = request;
    const authId = caller?.authId ?? request.linkId;
    if (!authId || !isWriteRequest(request)) return next.handle();
    const skipsReceipt = this.reflector.get(SkipReceipt, context.getHandler());
    const idempotentRequest = skipsReceipt ? null : getIdempotentRequest(request, authId);

    return from(
      this.runWrite(caller, idempotentRequest, async (change) => {
        request.change = change;
        const response: unknown = await lastValueFrom(next.handle());
        if (idempotentRequest)
          await this.receipts.storeReceipt(change, idempotentRequest, response);
        return response;
      }),
    );
  }

  private async runWrite(
    caller: Caller | undefined,
    idempotentRequest: IdempotentRequest | null,
    work: (change: Change) => Promise<unknown>,
  ): Promise<unknown> {
    if (caller) await this.changes.enforceWriteLimit(caller);
    try {
      const grant = caller?.grant;
      return await (grant ? this.changes.runUserChange(grant, work) : this.changes.runChange(work));
    } catch (error) {
      // A repeat always fails, at the latest on its receipt, so only failures need the lookup.
      const receipt = idempotentRequest && (await this.receipts.findReceipt(idempotentRequest));
      if (!receipt) throw error;
      return receipt.response;
    }
  }
}
