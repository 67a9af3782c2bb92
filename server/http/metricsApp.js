import express from 'express';
import { collectDefaultMetrics } from 'prom-client';

/** Prometheus's endpoint. It has a port of its own and is never part of the public app. */
export function createMetricsApp({ registry }) {
  collectDefaultMetrics({ register: registry });
  return express().get('/metrics', async (request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
}
