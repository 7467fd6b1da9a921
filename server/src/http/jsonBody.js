import express from 'express';
import { ApiError } from './errors.js';

// An invoice of 200 lines has about 2,000 values on three levels.
const MAX_VALUE_COUNT = 5000;
const MAX_DEPTH = 10;

const listChildren = value =>
  typeof value === 'object' && value !== null ? Object.values(value) : [];

/** Validation reports every invalid value, which takes many seconds for the 300,000 that fit in 1 MB. */
function limitStructure(request, _response, next) {
  let values = listChildren(request.body);
  let valueCount = 0;
  for (let depth = 1; values.length > 0; depth += 1) {
    valueCount += values.length;
    if (valueCount > MAX_VALUE_COUNT || depth > MAX_DEPTH) {
      throw new ApiError(
        413,
        'body_too_large',
        `The JSON body exceeds ${MAX_VALUE_COUNT} values or ${MAX_DEPTH} levels`,
      );
    }
    values = values.flatMap(listChildren);
  }
  next();
}

export const parseJsonBody = [express.json({ limit: '1mb' }), limitStructure];
