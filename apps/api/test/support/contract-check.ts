import type { NestInterceptor } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { deepStrictEqual, ok } from 'node:assert';
import { tap } from 'rxjs';
import { ResponseSchema } from '../../src/http/route.decorators';

/** Fails any response that violates its `Returns` contract or has fields that the contract lacks. */
export const contractCheck: NestInterceptor = {
  intercept(context, next) {
    const handler = context.getHandler();
    const schema = new Reflector().get(ResponseSchema, handler);
    if (!schema) return next.handle();

    return next.handle().pipe(
      tap((response) => {
        const body = JSON.parse(JSON.stringify(response));
        const { data, error } = schema.safeParse(body);
        ok(!error, `Response of ${handler.name} violates its contract: ${error?.message}`);
        deepStrictEqual(body, data);
      }),
    );
  },
};
