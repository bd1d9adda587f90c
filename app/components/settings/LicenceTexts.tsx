import { Fragment, useState } from 'react';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

interface LicenceText {
  licence: string;
  text: string;
}

interface LicenceTextsProps {
  texts: LicenceText[];
}

export function LicenceTexts({ texts }: LicenceTextsProps) {
  const [openText, setOpenText] = useState<LicenceText | null>(null);
  return (
    <>
      <Card>
        {texts.map((licenceText, index) => (
          <Fragment key={licenceText.licence}>
            {index > 0 && <Divider />}
            <ListRow
              icon="document-text"
              tone="link"
              title={licenceText.licence}
              onPress={() => setOpenText(licenceText)}
            />
          </Fragment>
        ))}
      </Card>
      {openText && (
        <Sheet title={openText.licence} onClose={() => setOpenText(null)}>
          <Card>
            <AppText color="muted">{openText.text}</AppText>
          </Card>
        </Sheet>
      )}
    </>
  );
}
