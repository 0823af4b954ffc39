import { Card, ListCard } from './Card';
import { DetailRow } from './DetailRow';
import { SectionHeader } from './Section';
import { Column } from './Stack';
import { Text } from './Text';

/** @param {{sections: import('../services/pdf').BankDocument['sections']}} props */
export function DocumentSections({ sections }) {
  return sections.map(({ title, rows, paragraphs }, index) => (
    <Column key={index} gap="md">
      {title && <SectionHeader title={title} />}
      {rows && (
        <ListCard>
          {rows.map((row) => (
            <DetailRow key={row.label} {...row} />
          ))}
        </ListCard>
      )}
      {paragraphs && (
        <Card>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} color="textSecondary">
              {paragraph}
            </Text>
          ))}
        </Card>
      )}
    </Column>
  ));
}
