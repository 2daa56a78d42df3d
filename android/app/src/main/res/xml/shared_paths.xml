<paths>
    <!-- The cache/ root of src/phone/paths.ts, and nothing else. -->
    <cache-path name="cache" path="cache/" />
</paths>
