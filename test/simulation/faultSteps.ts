import { changeQuantity, enterPrice, finishPurchase } from './editSteps';
import { deliverBoth, loseReply, loseRequest } from './faultyNetwork';
import { type StepContext, swapPhones } from './stepContext';
import { putStockedProductInCart } from './stockSteps';

export function sync({ phone }: StepContext): Promise<void> {
  return phone.sync(deliverBoth);
}

export function syncLosingRequest({ phone }: StepContext): Promise<void> {
  return phone.sync(loseRequest);
}

export function syncLosingReply({ phone }: StepContext): Promise<void> {
  return phone.sync(loseReply);
}

export function syncDelayingRequest({ phone, delayedRequests }: StepContext): Promise<void> {
  return phone.sync(async (forwardRequest) => {
    delayedRequests.push(forwardRequest);
    return null;
  });
}

export async function deliverDelayedRequests({ delayedRequests }: StepContext): Promise<void> {
  await Promise.all(delayedRequests.splice(0).map((forwardRequest) => forwardRequest()));
}

export async function editWhileReplyIsInFlight(context: StepContext): Promise<void> {
  let hasEdited = false;
  await context.phone.sync(async (forwardRequest) => {
    const reply = await forwardRequest();
    if (!hasEdited) changeQuantity(context);
    hasEdited = true;
    return reply;
  });
}

export async function editOffline(context: StepContext): Promise<void> {
  context.phone.device.setOnline(false);
  enterPrice(context);
  await sync(context);
  context.phone.device.setOnline(true);
}

export function restartApp({ phone }: StepContext): Promise<void> {
  return phone.restart();
}

export async function restartWhileSavingReply(context: StepContext): Promise<void> {
  await sync(context);
  await context.phone.restart(context.random.pickElement(context.phone.storageHistory));
}

export async function finishSameCartOnBothPhones(context: StepContext): Promise<void> {
  const contexts = [context, swapPhones(context)];
  putStockedProductInCart(context);
  for (const each of [...contexts, context]) await sync(each);
  contexts.forEach(finishPurchase);
  const transports = [deliverBoth, loseReply, loseRequest];
  await Promise.all(
    contexts.map(({ phone, random }) => phone.sync(random.pickElement(transports))),
  );
}
