# Signs in to the demo as Camille, standing at her door. Maestro runs this folder only when asked.
appId: org.localitemsharing.app
---
- launchApp:
    clearState: true
- setLocation:
    latitude: 48.8589
    longitude: 2.3622
- tapOn: Email
- inputText: camille@example.org
- tapOn: Password
- inputText: give-it-away
- hideKeyboard
- tapOn: Sign in
- assertVisible: Nearby.*
