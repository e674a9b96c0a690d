# Not yet run on a device: see docs/phones.md.
appId: org.localitemsharing.app
name: Distances are measured from the phone's position
---
- runFlow: steps/sign-in.yaml
- assertVisible: .*From your position.*
- tapOn: Search items
- inputText: leafy
- hideKeyboard
- tapOn: .*Leafy houseplant.*
- assertVisible: Ask for it
- assertVisible: .*kilometre.*
