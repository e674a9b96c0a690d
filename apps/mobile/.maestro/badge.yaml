# Not yet run on a device: see docs/phones.md. The gift is for good, so each run needs a fresh demo.
appId: org.localitemsharing.app
name: The tenth gift earns the Hero badge
---
- runFlow: steps/sign-in.yaml
- tapOn: Chats.*
- tapOn: .*Three-shelf bookcase.*
- tapOn: Mark as given
- assertVisible: This gift will earn you the Hero badge.
- tapOn:
    text: Mark as given
    below: This gift will earn you the Hero badge.
- assertVisible: New badge.*
