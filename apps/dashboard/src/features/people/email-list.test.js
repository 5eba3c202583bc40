import assert from "node:assert/strict";
import { test } from "node:test";
import { parseEmailList } from "./email-list.js";

test("reads a pasted mail header", () => {
  assert.deepEqual(
    parseEmailList(
      '"Nguyen, Sam" <Sam@Example.org>; jo.o\'neil@example.org.au',
    ),
    {
      emails: ["sam@example.org", "jo.o'neil@example.org.au"],
      invalidEntry: null,
    },
  );
});

test("ignores blank lines and repeats", () => {
  assert.deepEqual(
    parseEmailList("sam@example.org\r\n\r\nsam@example.org\r\n").emails,
    ["sam@example.org"],
  );
});

test("names an address that has no domain ending", () => {
  assert.equal(
    parseEmailList("sam@example.org, jo@example").invalidEntry,
    "jo@example",
  );
});

test("names a line that has no address", () => {
  assert.equal(
    parseEmailList("sam@example.org\nJo Patel").invalidEntry,
    "Jo Patel",
  );
});

test("drops the apostrophes that Outlook puts around an address", () => {
  assert.deepEqual(
    parseEmailList("'sam@example.org'; 'jo@example.org'").emails,
    ["sam@example.org", "jo@example.org"],
  );
});

test("names an address whose domain ending is cut short, instead of shortening it further", () => {
  assert.equal(
    parseEmailList("sam@example.org.a").invalidEntry,
    "sam@example.org.a",
  );
});
