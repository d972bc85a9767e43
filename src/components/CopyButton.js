import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import useToast from '../hooks/useToast';
import {copyText} from '../native/clipboard';
import Button from './Button';

const confirmationMs = 2000;

const CopyButton = ({text, label, onCopied, ...props}) => {
  const {t} = useTranslation();
  const showToast = useToast();
  const [copied, setCopied] = useState(false);

  useEffect(() => {
    if (!copied) {
      return undefined;
    }
    const timer = setTimeout(() => setCopied(false), confirmationMs);
    return () => clearTimeout(timer);
  }, [copied]);

  const copy = async () => {
    try {
      await copyText(text);
      setCopied(true);
      onCopied?.();
    } catch {
      showToast(t('common.copyFailed'));
    }
  };

  return (
    <Button
      kind="tinted"
      icon={copied ? 'check' : 'content-copy'}
      label={copied ? t('common.copied') : label}
      aria-live="polite"
      onPress={copy}
      {...props}
    />
  );
};

export default CopyButton;
