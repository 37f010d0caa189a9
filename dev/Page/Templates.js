/** Returns a copy of the element inside index.html's `<template id>`. */
export const cloneTemplate = id =>
  document.getElementById(id).content.firstElementChild.cloneNode(true);
