<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Device contract</title>
    <link rel="icon" href="data:," />
    <script type="module">
      import { createDevice } from '../../../dev/Device';
      import { runCase } from './index';

      window.runContractCase = async name =>
        runCase(name, await createDevice());
    </script>
  </head>
</html>
