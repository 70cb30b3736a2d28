import type { PermissionStatus } from '../../src/platform';
import type { FakePurchaseOutcome } from '../stand-ins/fake-billing';
import type { FakePermission } from '../stand-ins/fake-permission';
import type { ControllablePlatform } from '../stand-ins/memory-platform';

const PERMISSION_STATUSES: PermissionStatus[] = ['granted', 'requestable', 'blocked'];
const PURCHASE_OUTCOMES: FakePurchaseOutcome[] = ['purchased', 'pending', 'cancelled', 'failed'];

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.append(...children);
  return element;
}

function createSelect<Value extends string>(
  label: string,
  values: Value[],
  initialValue: Value,
  onChange: (value: Value) => void,
): HTMLElement {
  const select = createElement('select', {}, ...values.map((value) => new Option(value)));
  select.value = initialValue;
  select.onchange = () => onChange(select.value as Value);
  return createElement('label', {}, label, select);
}

async function createPermissionSelect(
  label: string,
  permission: FakePermission,
): Promise<HTMLElement> {
  const status = await permission.getStatus();
  return createSelect(label, PERMISSION_STATUSES, status, permission.setStatus);
}

function createScanField(onScan: (text: string) => void): HTMLElement {
  const input = createElement('input', { placeholder: 'Type a code, then Enter' });
  input.onkeydown = (event) => {
    if (event.key === 'Enter') onScan(input.value);
  };
  return createElement('label', {}, 'Barcode in front of the camera', input);
}

function createPhotoTextField(onChange: (text: string) => void): HTMLElement {
  const input = createElement('input', { placeholder: 'EXP 15MAR27' });
  input.oninput = () => onChange(input.value);
  return createElement('label', {}, 'Text in the next photo', input);
}

/** Adds a collapsible panel that drives the stand-ins by hand. */
export async function mountControlPanel(platform: ControllablePlatform): Promise<void> {
  const { camera, textRecognizer, reminders, billing } = platform;
  const panel = createElement(
    'details',
    { className: 'control-panel', open: matchMedia('(min-width: 1000px)').matches },
    createElement('summary', {}, 'Device'),
    createScanField(camera.emitScan),
    createPhotoTextField(textRecognizer.setText),
    await createPermissionSelect('Camera permission', camera.permission),
    await createPermissionSelect('Notification permission', reminders.permission),
    createSelect('Next purchase', PURCHASE_OUTCOMES, 'purchased', billing.setPurchaseOutcome),
    createElement('button', { onclick: reminders.emitTap }, 'Tap the reminder'),
  );
  document.body.append(panel);
}
