<!doctype html>
<!-- Tests open this page to reach the preview's storage while the app is not running. -->
<html lang="en">
	<title>Blank</title>
</html>
