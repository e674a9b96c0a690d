<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Emblems</title>
  <div id="sheet" style="display: inline-block"></div>
  <script type="module" src="./sheet.tsx"></script>
</html>
