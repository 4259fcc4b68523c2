// Metro runs a default import at once. Under a name, it runs when it is first drawn, so Home does not wait for it.
export { default as ThemedButton } from '@rneui/themed/dist/Button'
